<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:drawablePadding="5dp"
        android:drawableStart="@drawable/widget_logo"
        android:ellipsize="end"
        android:gravity="center_vertical"
        android:text="@string/widget_preview_title"
        android:textColor="@color/ripen_primary_light" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <TextView
            android:id="@+id/widget_button"
            style="@style/WidgetText.Headline.Button"
            android:text="@string/widget_start" />

        <TextView
            android:id="@+id/widget_headline"
            style="@style/WidgetText.Headline"
            android:visibility="gone" />

        <Chronometer
            android:id="@+id/widget_countdown"
            style="@style/WidgetText.Headline"
            android:visibility="gone" />
    </FrameLayout>
</LinearLayout>
