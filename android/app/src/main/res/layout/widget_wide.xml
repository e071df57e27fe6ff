<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:orientation="horizontal"
    android:padding="14dp">

    <include
        layout="@layout/widget_timer"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1" />

    <FrameLayout
        android:id="@+id/widget_totals"
        android:layout_width="140dp"
        android:layout_height="match_parent"
        android:layout_marginStart="12dp"
        android:background="@drawable/widget_card"
        android:paddingEnd="12dp"
        android:paddingStart="12dp">

        <include layout="@layout/widget_totals" />
    </FrameLayout>
</LinearLayout>
