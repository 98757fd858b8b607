<resources>
    <!-- From Android 12, the system draws the launcher icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/wardroom_background</item>
    </style>
</resources>
