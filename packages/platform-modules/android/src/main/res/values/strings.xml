<resources>
    <string name="data_sync_channel_name">Scans and downloads</string>
</resources>
