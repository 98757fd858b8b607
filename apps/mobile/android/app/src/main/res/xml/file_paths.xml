<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the document viewer's list, which also exposes the app's private files. -->
<paths>
    <cache-path name="cache" path="/" />
</paths>
