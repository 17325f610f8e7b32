<?xml version="1.0" encoding="utf-8"?>
<!--
  AsyncStorage holds the auth token. From Android 12, allowBackup="false" disables cloud backup
  but not device-to-device transfer.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
