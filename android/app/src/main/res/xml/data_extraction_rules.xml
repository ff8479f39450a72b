<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer keeps the token from being copied to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
