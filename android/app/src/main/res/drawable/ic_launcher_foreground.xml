<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#FFFFFF" android:pathData="M52 16c13 11 21 25 23 41H52zM47 28v29H28c3-11 9-21 19-29zM21 62h58c-3 7-9 11-17 11h-6l-3 11h-8l-1-11h-7c-8 0-13-4-16-11z" />
    </group>
</vector>
