<!-- Mirrors COLORS in src/constants/theme.js. -->
<resources>
    <color name="ripen_background">#0F172A</color>
    <color name="ripen_background_end">#14281F</color>
    <color name="ripen_card">#1E293B</color>
    <color name="ripen_inset">#273549</color>
    <color name="ripen_border">#334155</color>
    <color name="ripen_text">#F1F5F9</color>
    <color name="ripen_muted">#94A3B8</color>
    <color name="ripen_on_accent">#0F172A</color>
    <color name="ripen_primary">#4CAF66</color>
    <color name="ripen_primary_light">#6FCF85</color>
</resources>
