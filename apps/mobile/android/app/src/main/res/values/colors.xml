<resources>
    <color name="wardroom_background">#F3F6F8</color>
    <color name="wardroom_accent">#0369A1</color>
    <color name="wardroom_icon_background">#0B5578</color>
</resources>
