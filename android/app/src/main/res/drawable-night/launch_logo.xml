<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp" android:height="96dp" android:viewportWidth="48" android:viewportHeight="48">
    <group android:pivotX="24" android:pivotY="24" android:scaleX="1" android:scaleY="1">
        <path android:pathData="M29 7.5C17 5 5.5 12 5.5 25 5.5 36 14 43 24 43 35 43 43 35 43 24 43 13 35 5 23.5 4.5"
            android:strokeColor="#62a8ff" android:strokeWidth="3.5" android:strokeLineCap="round" />
        <path android:pathData="M19.5 17v15l13-7.5z" android:fillColor="#f2f3f5"
            android:strokeColor="#f2f3f5" android:strokeWidth="2" android:strokeLineJoin="round" />
    </group>
</vector>
