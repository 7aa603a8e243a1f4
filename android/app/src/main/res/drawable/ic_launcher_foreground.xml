<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="-2">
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
