<!-- Shown before Android 12. Later versions draw the launcher icon on the same background. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/background" />
  <item
    android:width="120dp"
    android:height="120dp"
    android:drawable="@drawable/launch_logo"
    android:gravity="center" />
</layer-list>
