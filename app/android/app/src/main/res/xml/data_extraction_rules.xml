<!-- The device id is the only credential, so it stays on this phone. From
     Android 12, allowBackup="false" no longer stops a transfer to a new one. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
