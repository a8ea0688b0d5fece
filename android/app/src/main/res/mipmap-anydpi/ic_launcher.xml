<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <path android:fillColor="#0B5CAD" android:pathData="M1,17a16,16 0,1 0,32 0a16,16 0,1 0,-32 0z" />
    <group android:translateX="5" android:translateY="5">
        <path android:fillColor="#FFFFFF" android:pathData="@string/signpost_path" />
        <path android:fillColor="@color/secondary" android:pathData="@string/signboard_path" />
    </group>
</vector>
