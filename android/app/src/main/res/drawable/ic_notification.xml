<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="@string/signpost_path" />
</vector>
