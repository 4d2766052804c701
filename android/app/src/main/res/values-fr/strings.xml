<resources>
    <string name="channel_notices">Records, abonnés et événements</string>
    <string name="channel_timers">Minuteurs de séance</string>
</resources>
