<!-- For Android 11. Keep it equal to data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="downloads" />
    <exclude domain="file" path="temporary" />
    <exclude domain="file" path="datastore" />
</full-backup-content>
