<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="88" android:viewportHeight="88">
    <group android:translateX="20" android:translateY="20">
        <path android:fillColor="@color/accent" android:pathData="M7 41V27C7 16 16 7 27 7h14v14c0 11-9 20-20 20z" />
        <path android:strokeColor="@color/background" android:strokeWidth="2.6" android:strokeLineCap="round"
            android:pathData="M6 42L32 16M16 32l5 5M21 27l3 3M26 22l5 5" />
    </group>
</vector>
