<!--
  Android 12 and later. datastore/ holds the session, whose key never leaves the device.
  Cloud backup stops altogether above 25 MB, so it takes the projects without their images.
-->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="datastore"/>
    <exclude domain="file" path="media"/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="datastore"/>
  </device-transfer>
</data-extraction-rules>
