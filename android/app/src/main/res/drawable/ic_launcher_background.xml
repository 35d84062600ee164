<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#4A2BE8" android:centerColor="#8527DE" android:endColor="#C81E9B" />
</shape>
