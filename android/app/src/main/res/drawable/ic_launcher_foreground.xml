<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.45" android:scaleY="0.45">
        <path
            android:pathData="M39 14h22M19 33h62M50 34C48 56 34 74 16 85M50 34C52 56 66 74 84 85"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="11"
            android:strokeLineCap="round" />
        <path
            android:pathData="M48.5 66h3l0.8 8h-4.6ZM47.2 79h5.6l1.2 11.5h-8Z"
            android:fillColor="#7ED0A6" />
    </group>
</vector>
