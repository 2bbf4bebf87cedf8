<data-extraction-rules>
  <device-transfer>
    <!-- The database and the settings. Tokens are omitted: their keys cannot leave the device. -->
    <include domain="file" path="SQLite" />
    <include domain="file" path="mmkv" />
  </device-transfer>
</data-extraction-rules>
