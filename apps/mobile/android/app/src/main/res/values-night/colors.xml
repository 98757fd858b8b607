<resources>
    <color name="wardroom_background">#0E1318</color>
    <color name="wardroom_accent">#7DD3FC</color>
</resources>
