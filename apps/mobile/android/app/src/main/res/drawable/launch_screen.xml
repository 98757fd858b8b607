<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/wardroom_background" />
    <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
