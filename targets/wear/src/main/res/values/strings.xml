<resources>
  <string name="app_name">Pacelane</string>
  <string name="notification_text">Sending heart rate</string>

  <string name="start">Start</string>
  <string name="stop">Stop</string>
  <string name="try_again">Try again</string>
  <string name="open_settings">Open settings</string>

  <string name="no_value">–</string>
  <string name="heart_rate_unit">bpm</string>
  <string name="split_label">/500 m</string>
  <string name="split_label_behind">/500 m · behind</string>
  <string name="distance_and_time">%1$s m · %2$s</string>

  <string name="idle_message">Sends your heart rate to your phone while you row.</string>
  <string name="ready_title">Ready to row</string>
  <string name="ready_message">Your split shows here once you start.</string>
  <string name="unreachable_title">Can’t reach phone</string>
  <string name="unreachable_message">Keep it nearby with Pacelane open.</string>
  <string name="permission_title">Allow heart rate</string>
  <string name="permission_message">Pacelane needs the sensor permission to read it.</string>
  <string name="disabled_title">Turned off on phone</string>
  <string name="disabled_message">In Pacelane’s Settings, open Apps &amp; Devices and turn on the watch.</string>
  <string name="sensor_title">Heart rate stopped</string>
  <string name="sensor_message">End any other workout on this watch. Your row is not affected.</string>
</resources>
