<!-- Android 11 and earlier. data_extraction_rules.xml gives the reasons. -->
<full-backup-content>
  <exclude domain="file" path="datastore"/>
  <exclude domain="file" path="media"/>
</full-backup-content>
