<resources>
    <string name="app_name">Wardroom</string>
</resources>
