<resources>
    <string name="app_name">Ripen</string>
    <string name="widget_name">Focus timer</string>
    <string name="widget_description">Start a block and see today’s focus and habits.</string>
    <string name="widget_start">Start focus</string>
    <string name="widget_until">Until %1$s</string>

    <!-- Shown only in the widget picker. -->
    <string name="widget_preview_title">Focus</string>
    <string name="widget_preview_goal_text">2 / 4</string>
    <string name="widget_preview_goal_label">blocks today</string>
    <string name="widget_preview_habits_text">3</string>
    <string name="widget_preview_habits_label">habits done</string>
</resources>
