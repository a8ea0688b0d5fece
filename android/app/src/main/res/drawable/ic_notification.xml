<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M11,2h2v2h6l3,3l-3,3h-6v10h3v2H8v-2h3v-4H5l-3,-3l3,-3h6z" />
</vector>
