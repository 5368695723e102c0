<resources>
  <!-- From Android 12 the system draws the splash screen, with the launcher icon. -->
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/splashscreen_background</item>
  </style>
</resources>
