<!-- plugins/withWearCompanion.ts generates the colours and copies the font. -->
<resources>
  <!-- Google Play rejects a watch app that does not start with its 48 dp icon on black. -->
  <style name="SplashTheme" parent="Theme.SplashScreen">
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="postSplashScreenTheme">@android:style/Theme.DeviceDefault</item>
  </style>

  <style name="Text">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:gravity">center</item>
    <item name="android:textColor">@color/foreground</item>
  </style>

  <style name="Text.Title">
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:textSize">16sp</item>
  </style>

  <style name="Text.Caption">
    <item name="android:textColor">@color/muted_foreground</item>
    <item name="android:textSize">12sp</item>
  </style>

  <style name="Text.Figure">
    <item name="android:fontFamily">@font/figure</item>
    <item name="android:fontFeatureSettings">tnum</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
  </style>

  <style name="Column">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:gravity">center</item>
    <item name="android:orientation">vertical</item>
  </style>
</resources>
