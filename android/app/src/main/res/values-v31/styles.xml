<resources>
    <!-- From API 31 the system draws the launch screen, with the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/toli_black</item>
    </style>
</resources>
