<!--
  From Android 12, allowBackup="false" does not cover transfers between phones. Stored data belongs
  to an account whose key cannot leave this phone's Keystore.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
