<?xml version="1.0" encoding="utf-8"?>
<!-- src/components/Logo.js, within the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="36">
        <path
            android:pathData="M8.5,1.5h31a7,7 0 0 1 7,7v19a7,7 0 0 1 -7,7h-31a7,7 0 0 1 -7,-7v-19a7,7 0 0 1 7,-7z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10,10h3v16h-3zM16,10h4v16h-4zM23,10h2v16h-2zM28,10h3v16h-3z" />
        <path
            android:fillColor="#F5B951"
            android:pathData="M34.7,12.5a2.8,2.8 0 1 0 5.6,0a2.8,2.8 0 1 0 -5.6,0z" />
    </group>
</vector>
