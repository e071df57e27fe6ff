<!-- The launcher inflates widgets and does not load an app's fonts, so these use the system font. -->
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/ripen_text</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:layout_marginStart">5dp</item>
        <item name="android:ellipsize">end</item>
        <item name="android:textColor">@color/ripen_muted</item>
        <item name="android:textSize">12sp</item>
        <item name="android:textStyle">normal</item>
    </style>

    <style name="WidgetText.Headline">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">48sp</item>
        <item name="android:autoSizeMinTextSize" tools:targetApi="26">10dp</item>
        <item name="android:autoSizeTextType" tools:targetApi="26">uniform</item>
        <item name="android:gravity">start|center_vertical</item>
        <item name="android:textSize">30sp</item>
    </style>

    <style name="WidgetText.Headline.Button">
        <item name="android:layout_height">44dp</item>
        <item name="android:layout_gravity">center_vertical</item>
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">16sp</item>
        <item name="android:background">@drawable/widget_button</item>
        <item name="android:gravity">center</item>
        <item name="android:padding">6dp</item>
        <item name="android:textColor">@color/ripen_on_accent</item>
        <item name="android:textSize">16sp</item>
    </style>

</resources>
