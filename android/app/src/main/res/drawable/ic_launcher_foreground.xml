<?xml version="1.0" encoding="utf-8"?>
<!-- Also the monochrome layer, for which Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="11" android:translateY="11">
        <path android:fillColor="#FFFFFF" android:pathData="@string/signpost_path" />
        <path android:fillColor="@color/secondary" android:pathData="@string/signboard_path" />
    </group>
</vector>
