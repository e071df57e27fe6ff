<inset xmlns:android="http://schemas.android.com/apk/res/android" android:inset="16dp">
    <shape>
        <corners android:radius="24dp" />
        <solid android:color="@color/ripen_card" />
    </shape>
</inset>
