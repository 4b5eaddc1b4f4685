<!-- The paths are those of design/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M41,34C29,44 29,64 41,74ZM44,34C56,44 56,64 44,74Z" />
    <path
        android:pathData="M58,45h7a4.5,4.5 0,1 0,-3.2 -7.7M60,54h18M58,63h10a4.5,4.5 0,1 1,-3.2 7.7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.4" />
</vector>
