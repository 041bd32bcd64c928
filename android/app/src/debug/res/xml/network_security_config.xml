<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds load their code from Metro, over plain HTTP, at an address not known in advance. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
