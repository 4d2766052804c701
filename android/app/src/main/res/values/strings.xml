<resources>
    <string name="app_name" translatable="false">Traction</string>
    <string name="channel_notices">Records, followers and events</string>
    <string name="channel_timers">Workout timers</string>
</resources>
