<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="-31"
        android:translateY="-30">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38,35.5a2.5,2.5 0 0 1 5,0v1.3c3,-1.5 5.9,-2.2 8.7,-2.2c6.2,0 8.3,4.2 13.4,4.2c2.1,0 4,-0.6 5.7,-1.7c0.7,-0.45 1.6,0.05 1.6,0.9v17.2c0,0.7 -0.3,1.3 -0.85,1.7c-2,1.4 -4.1,2.1 -6.45,2.1c-5.1,0 -7.2,-4.2 -13.4,-4.2c-2.8,0 -5.7,0.7 -8.7,2.2v15.5a2.5,2.5 0 0 1 -5,0z" />
    </group>
</vector>
