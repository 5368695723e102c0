<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="colorPrimary">#1873CC</color>
</resources>
