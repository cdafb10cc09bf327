<?xml version="1.0" encoding="utf-8"?>
<!-- The 96-unit mark fills the 72dp that a launcher's mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#000000"
            android:pathData="M18.5 29a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0zM39 25a9 9 0 1 0 18 0a9 9 0 1 0 -18 0zM62.5 29a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0z" />
        <path
            android:fillColor="#000000"
            android:pathData="M17 50a9 9 0 0 1 9-9h44a9 9 0 0 1 9 9v4a3 3 0 0 1-3 3H61a4 4 0 0 0-4 4v16a3 3 0 0 1-3 3H42a3 3 0 0 1-3-3V61a4 4 0 0 0-4-4H20a3 3 0 0 1-3-3z" />
    </group>
</vector>
