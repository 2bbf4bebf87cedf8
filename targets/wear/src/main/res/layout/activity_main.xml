<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@android:color/black"
  android:fillViewport="true"
  android:focusableInTouchMode="true">

  <!-- The focused view receives the rotary input. -->
  <requestFocus />

  <LinearLayout style="@style/Column" android:paddingHorizontal="20dp" android:paddingVertical="20dp">

    <ImageView
      android:id="@+id/logo"
      android:layout_width="32dp"
      android:layout_height="32dp"
      android:importantForAccessibility="no"
      android:src="@drawable/ic_pacelane"
      android:tint="@color/accent" />

    <LinearLayout
      android:id="@+id/heart_rate_group"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:screenReaderFocusable="true">

      <TextView
        android:id="@+id/heart_rate"
        style="@style/Text.Figure"
        android:textColor="@color/heart_rate"
        android:textSize="32dp" />

      <TextView style="@style/Text.Caption" android:paddingStart="4dp" android:text="@string/heart_rate_unit" />
    </LinearLayout>

    <LinearLayout android:id="@+id/figures_group" style="@style/Column" android:screenReaderFocusable="true">
      <TextView android:id="@+id/split" style="@style/Text.Figure" android:layout_marginVertical="-8dp" android:textSize="68dp" />
      <TextView android:id="@+id/split_label" style="@style/Text.Caption" />
      <TextView android:id="@+id/distance_and_time" style="@style/Text.Figure" android:textSize="20dp" />
    </LinearLayout>

    <LinearLayout android:id="@+id/message_group" style="@style/Column" android:screenReaderFocusable="true">
      <TextView android:id="@+id/title" style="@style/Text.Title" android:paddingVertical="2dp" />
      <TextView android:id="@+id/message" style="@style/Text.Caption" />
    </LinearLayout>

    <Button
      android:id="@+id/button"
      style="@style/Text.Title"
      android:layout_marginTop="10dp"
      android:background="@drawable/button_background"
      android:minWidth="96dp"
      android:minHeight="48dp"
      android:paddingHorizontal="16dp"
      android:textAllCaps="false" />
  </LinearLayout>
</ScrollView>
