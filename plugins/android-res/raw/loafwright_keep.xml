<?xml version="1.0" encoding="utf-8"?>
<!-- The icon is looked up by name at run time, so resource shrinking would remove it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />
