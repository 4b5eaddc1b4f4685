<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the ground of the system's launch screen. -->
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
