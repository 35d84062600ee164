<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:rotation="0" android:translateX="54" android:translateY="54">
        <group android:rotation="14" android:pivotY="-3">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-9,-9 -8,-19 0,-23 C8,-19 9,-9 0,-3 Z" />
        </group>
    </group>
    <group android:rotation="72" android:translateX="54" android:translateY="54">
        <group android:rotation="14" android:pivotY="-3">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-9,-9 -8,-19 0,-23 C8,-19 9,-9 0,-3 Z" />
        </group>
    </group>
    <group android:rotation="144" android:translateX="54" android:translateY="54">
        <group android:rotation="14" android:pivotY="-3">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-9,-9 -8,-19 0,-23 C8,-19 9,-9 0,-3 Z" />
        </group>
    </group>
    <group android:rotation="216" android:translateX="54" android:translateY="54">
        <group android:rotation="14" android:pivotY="-3">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-9,-9 -8,-19 0,-23 C8,-19 9,-9 0,-3 Z" />
        </group>
    </group>
    <group android:rotation="288" android:translateX="54" android:translateY="54">
        <group android:rotation="14" android:pivotY="-3">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-3 C-9,-9 -8,-19 0,-23 C8,-19 9,-9 0,-3 Z" />
        </group>
    </group>
</vector>
