# Replicas share nothing. Put your own Ingress or Gateway, with HTTPS, in front of the Service.
apiVersion: apps/v1
kind: Deployment
metadata:
  name: lorito
spec:
  selector:
    matchLabels: { app: lorito }
  strategy:
    rollingUpdate: { maxUnavailable: 0 }
  template:
    metadata:
      labels: { app: lorito }
      annotations:
        prometheus.io/scrape: 'true'
        prometheus.io/port: '8080'
    spec:
      automountServiceAccountToken: false
      enableServiceLinks: false
      # Covers the pause before stopping, and then LORITO_DEADLINE.
      terminationGracePeriodSeconds: 45
      securityContext:
        runAsNonRoot: true
        seccompProfile: { type: RuntimeDefault }
      containers:
        - name: lorito
          # Built from deploy/Dockerfile. Add your registry's name.
          image: lorito:1.0.0
          ports:
            - { name: http, containerPort: 8080 }
          env:
            # The range of your ingress's pods. With a wrong one, all users share one rate limit.
            - { name: LORITO_TRUSTED_PROXIES, value: 10.0.0.0/8 }
            - { name: LORITO_MODEL_STORE, value: /downloads }
          resources:
            requests: { cpu: '2', memory: 1536Mi }
            # The number of threads follows the CPU limit.
            limits: { cpu: '2', memory: 2Gi }
          startupProbe:
            httpGet: { path: /health, port: http }
            periodSeconds: 1
            failureThreshold: 120
          readinessProbe:
            httpGet: { path: /health, port: http }
            periodSeconds: 3
            timeoutSeconds: 3
            failureThreshold: 2
          # Patient, because the backend replaces a lost worker by itself.
          livenessProbe:
            httpGet: { path: /health, port: http }
            timeoutSeconds: 5
            failureThreshold: 6
          lifecycle:
            # Lets the Service drop the pod before it starts refusing requests. Needs Kubernetes 1.30.
            preStop:
              sleep: { seconds: 5 }
          securityContext:
            allowPrivilegeEscalation: false
            readOnlyRootFilesystem: true
            capabilities: { drop: [ALL] }
          volumeMounts:
            - { name: downloads, mountPath: /downloads }
      volumes:
        - name: downloads
          emptyDir: { sizeLimit: 400Mi }
---
apiVersion: v1
kind: Service
metadata:
  name: lorito
spec:
  selector: { app: lorito }
  ports:
    - { name: http, port: 80, targetPort: http }
---
apiVersion: autoscaling/v2
kind: HorizontalPodAutoscaler
metadata:
  name: lorito
spec:
  scaleTargetRef: { apiVersion: apps/v1, kind: Deployment, name: lorito }
  minReplicas: 2
  maxReplicas: 10
  metrics:
    - type: Resource
      resource:
        name: cpu
        target: { type: Utilization, averageUtilization: 60 }
---
apiVersion: policy/v1
kind: PodDisruptionBudget
metadata:
  name: lorito
spec:
  maxUnavailable: 1
  selector:
    matchLabels: { app: lorito }
