<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_gravity="center_vertical"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_goal_text"
            style="@style/WidgetText"
            android:text="@string/widget_preview_goal_text" />

        <TextView
            android:id="@+id/widget_goal_label"
            style="@style/WidgetText.Label"
            android:text="@string/widget_preview_goal_label" />
    </LinearLayout>

    <ProgressBar
        android:id="@+id/widget_goal_progress"
        style="@android:style/Widget.ProgressBar.Horizontal"
        android:layout_width="match_parent"
        android:layout_height="6dp"
        android:layout_marginBottom="8dp"
        android:layout_marginTop="5dp"
        android:importantForAccessibility="no"
        android:max="100"
        android:progress="50"
        android:progressDrawable="@drawable/widget_progress" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_habits_text"
            style="@style/WidgetText"
            android:text="@string/widget_preview_habits_text" />

        <TextView
            android:id="@+id/widget_habits_label"
            style="@style/WidgetText.Label"
            android:text="@string/widget_preview_habits_label" />
    </LinearLayout>
</LinearLayout>
