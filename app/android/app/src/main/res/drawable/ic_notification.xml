<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="#FFFFFF" android:pathData="M7 41V27C7 16 16 7 27 7h14v14c0 11-9 20-20 20z" />
</vector>
