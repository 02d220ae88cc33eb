<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/ic_launcher_foreground" android:width="176dp" android:height="176dp"
        android:gravity="center" />
</layer-list>
