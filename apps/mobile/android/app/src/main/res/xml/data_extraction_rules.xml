<!-- datastore holds the keychain's ciphertext, whose key never leaves the device. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="downloads" />
        <exclude domain="file" path="temporary" />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="downloads" />
        <exclude domain="file" path="temporary" />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
