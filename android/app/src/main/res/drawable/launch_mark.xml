<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later expect a 288 dp canvas. The mark takes the central 96 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="@color/accent" android:pathData="@string/signpost_path" />
    </group>
</vector>
