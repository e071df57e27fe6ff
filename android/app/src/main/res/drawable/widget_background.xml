<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="270"
        android:endColor="@color/ripen_background_end"
        android:startColor="@color/ripen_background" />
</shape>
