<?xml version="1.0" encoding="utf-8"?>
<!-- The database holds the session token and the installation id, which must stay on one phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
