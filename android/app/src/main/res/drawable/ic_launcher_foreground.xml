<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The paths of assets/icon.svg, scaled into the circle that every launcher shows. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#FFFFFF" android:pathData="M22 28H86a7 7 0 0 1 7 7V46a8 8 0 0 0 0 16V73a7 7 0 0 1 -7 7H22a7 7 0 0 1 -7 -7V62a8 8 0 0 0 0 -16V35a7 7 0 0 1 7 -7Z" />
        <path android:fillColor="#12B76A" android:pathData="M34.5 55L41.5 48L49.5 56L66.5 39L73.5 46L49.5 70Z" />
    </group>
</vector>
