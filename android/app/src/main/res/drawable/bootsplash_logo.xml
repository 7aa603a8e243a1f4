<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="18" android:translateY="16">
        <path
            android:pathData="M33,46 L68,75 M75,46 L40,75"
            android:strokeColor="#E3CD86"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M38,37.5 Q48,43.5 54,52.5 Q60,43.5 70,37.5"
            android:strokeColor="#E3CD86"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
