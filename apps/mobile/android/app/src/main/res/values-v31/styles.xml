<resources>
    <!-- From Android 12, the system draws the launcher icon on this color. -->
    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page_background</item>
    </style>
</resources>
