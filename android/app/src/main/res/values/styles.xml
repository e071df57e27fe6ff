<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/ripen_primary</item>
        <item name="colorPrimary">@color/ripen_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:timePickerDialogTheme">@style/TimePickerDialogTheme</item>
        <item name="android:windowBackground">@color/ripen_background</item>
    </style>

    <style name="SplashTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/ripen_background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="TimePickerDialogTheme" parent="Theme.AppCompat.Dialog">
        <item name="colorAccent">@color/ripen_primary_light</item>
        <item name="android:colorBackground">@color/ripen_card</item>
        <item name="android:timePickerStyle">@style/TimePickerStyle</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
    </style>

    <style name="TimePickerStyle" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/ripen_inset</item>
        <item name="android:numbersBackgroundColor">@color/ripen_inset</item>
        <item name="android:numbersSelectorColor">@color/ripen_primary_light</item>
    </style>

</resources>
